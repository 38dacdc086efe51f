/** Something that the operator has to mend. Its message says what, and is shown without a stack. */
export class SetupError extends Error {}
