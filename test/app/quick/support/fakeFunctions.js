/** Receives (name, payload) for each callable, and gives its result. */
export const callFunction = jest.fn();

export const library = {
  httpsCallable: (_functions, name) => async (payload) => ({
    data: await callFunction(name, payload),
  }),
};
