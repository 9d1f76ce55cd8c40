/** A change that the rules do not allow. Its message is written for the seller. */
export class Refusal extends Error {}
