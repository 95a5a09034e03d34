// What the map and the controls over it report.

/** The rider has taken the map, so nothing that was under way may move it. */
export const touchMap = (app) => {
  app.camera.touch();
  app.trips.callOff();
};

export const settleMap = (app, view) => app.camera.settle(view);

export const coverMap = (app, edge, height) => app.camera.cover(edge, height);
