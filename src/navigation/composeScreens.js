export const composeTabs = [];

export const composeScreens = [];
