import { account } from "./account";

/** Takes the own circle's reservation page, credits and listing over from whichever device holds them. */
export const moveCircleHere = () => account.moveCircleHere();
