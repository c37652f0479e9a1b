/** Where these routes stand in the OpenAPI document. */
export const tags = ['operations'];
