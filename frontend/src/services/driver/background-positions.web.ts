// A browser gives a page no position in the background.

export function startBackgroundPositions(): void {}

export function stopBackgroundPositions(): void {}
