// A browser gives a page no position in the background.
export {};
