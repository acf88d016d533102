export const feedTabs = [];

export const feedScreens = [];
