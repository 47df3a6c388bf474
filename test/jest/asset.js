// What Metro gives for a bundled file: a number.
module.exports = 1;
