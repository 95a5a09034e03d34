import { Dimensions } from 'react-native';
import { SEOUL_CITY_HALL } from '../../domain/korea';
import * as cameras from '../../domain/map/openingView';
import { withoutDeadSheets } from '../../domain/sheets';
import { defineStore } from './defineStore';

const OWN_MOVE_MS = 1000;

const initial = ({ width, height }) => ({
  // Null, or one of those in domain/sheets.js.
  sheet: null,
  view: { centre: SEOUL_CITY_HALL, zoom: cameras.WALKING_ZOOM, width, height },
  // The last move that the app commanded, with the touches and the map centre at that time.
  camera: { id: 0 },
  // Where the rider has put the map. The app's own shifts and zooms leave it alone.
  mapCentre: SEOUL_CITY_HALL,
  // The heights of the controls above and below the map.
  covers: { top: 0, bottom: 0 },
  // The spot that the map opened on, while replies may still widen the view. A touch ends that.
  opening: null,
  touches: 0,
});

/** Where the map looks, and the sheet that lies over it. */
export const createMap = () =>
  defineStore(initial(Dimensions.get('window')), (set, get) => {
    // A commanded view is true at once, since a native map may never report that it arrived.
    const command = ({ centre, zoom }, animate = false) => {
      const { view, camera, mapCentre, touches } = get();
      const sent = { at: performance.now(), mapCentre, touches };
      const next = { id: camera.id + 1, centre, zoom, animate, sent };
      set({ view: { ...view, centre, zoom }, camera: next });
    };
    const framing = (centre, leads) => ({ centre, leads, size: get().view, covers: get().covers });
    const jumpTo = ({ lat, lng }) => command(cameras.openingCamera(framing({ lat, lng }, [])));
    const touch = () => set({ touches: get().touches + 1, opening: null });

    return {
      touch,
      /** Returns a check that the rider has not touched the map, or opened a sheet, since now. */
      watchForTouch:
        (before = get().touches) =>
        () =>
          get().touches === before,
      jumpTo,
      zoomTo: (camera) => command(camera, true),
      openAt: ({ lat, lng }) => {
        set({ mapCentre: { lat, lng } });
        jumpTo({ lat, lng });
        set({ opening: { lat, lng } });
      },
      widenFor: (leads) => {
        const { opening, camera } = get();
        const wider = opening && cameras.widerCamera(camera, framing(opening, leads));
        if (wider) command(wider);
      },
      /** Brings places clear of a sheet. `zoomIn` first goes to walking scale from further out. */
      reveal: (places, bottom, zoomIn) => {
        const { view, covers } = get();
        const zoom = Math.max(view.zoom, zoomIn ? cameras.WALKING_ZOOM : 0);
        const next = cameras.cameraToShow(places, { ...view, zoom }, { ...covers, bottom });
        if (next || zoom !== view.zoom) command(next ?? { ...view, zoom }, true);
      },
      settle: (view) => {
        const { centre, sent } = get().camera;
        if (cameras.isCentredOn(view, centre)) set({ view, mapCentre: sent.mapCentre });
        // Just after a command, an untouched map can only be reporting an earlier move.
        else if (get().touches !== sent.touches || performance.now() - sent.at > OWN_MOVE_MS) {
          set({ view, mapCentre: view.centre, opening: null });
        }
      },
      /** Makes the middle of the view the map centre, for a search there. */
      adoptView: () => {
        const { view, camera } = get();
        const sent = { ...camera.sent, mapCentre: view.centre };
        set({ mapCentre: view.centre, camera: { ...camera, centre: view.centre, sent } });
        return view.centre;
      },
      cover: (edge, height) => set({ covers: { ...get().covers, [edge]: height } }),
      openSheet: (sheet) => {
        touch();
        set({ sheet });
      },
      closeSheet: () => set({ sheet: null }),
      dropDeadSheets: (result) => set({ sheet: withoutDeadSheets(get().sheet, result) }),
    };
  });
