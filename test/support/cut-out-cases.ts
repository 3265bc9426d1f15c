/** A triangle with a hole in it. */
export const SOME_CUT_OUT = {
  rings: [
    [5000, 200, 9000, 8000, 1000, 8000],
    [5000, 4000, 4000, 6000, 6000, 6000],
  ],
};

/** Inputs that take each cut-out job through all that it calls. */
export const cutOutCases = (photo: Uint8Array) => ({ findCraft: [{ photo }] });
