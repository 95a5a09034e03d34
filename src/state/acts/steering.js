// What the map and the controls over it report.

export const touchMap = (app) => app.camera.touch();

export const settleMap = (app, view) => app.camera.settle(view);

export const coverMap = (app, edge, height) => app.camera.cover(edge, height);
