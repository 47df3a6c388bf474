/** The recogniser's picture of each 8 pixels along a line, before it decides on letters: 480 numbers a step. */
export const FEATURES = "p2o.AveragePool.1";
