import { Dimensions } from 'react-native';
import { SEOUL_CITY_HALL } from '../../domain/korea';
import { cameraToShow, openingCamera } from '../../domain/openingView';
import { offsetInView } from '../../domain/projection';
import { defineStore } from './defineStore';

const LANDING_SLACK = 8;
const OWN_MOVE_MS = 1000;

const isCentredOn = (view, place) =>
  Math.hypot(...Object.values(offsetInView(view, place))) < LANDING_SLACK;

/**
 * A sheet is one of these, and may have the sheet to go `back` to.
 * - `{ type: 'point', point, pile, withRider }`: `pile` has the ids under the same marker.
 * - `{ type: 'choices', point, pile }`: a pile to choose from, standing at `point`.
 * - `{ type: 'cities', kinds, trip }`: with `kinds`, only cities that have them. A `trip` is
 *   `{ city, status }`, where the status is 'going', 'failed' or 'empty'.
 * - `{ type: 'location' }`: how to turn location on.
 */
const initial = ({ width, height }) => ({
  sheet: null,
  view: { centre: SEOUL_CITY_HALL, zoom: 16, width, height },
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

export const createMap = () =>
  defineStore(initial(Dimensions.get('window')), (set, get) => {
    // A commanded view is true at once, since a native map may never report that it arrived.
    const command = ({ centre, zoom }, animate) => {
      const { view, camera, mapCentre, touches } = get();
      const sent = { at: performance.now(), mapCentre, touches };
      const next = { id: camera.id + 1, centre, zoom, animate, sent };
      set({ view: { ...view, centre, zoom }, camera: next });
    };
    const framing = (centre, leads) =>
      openingCamera({ centre, leads, size: get().view, covers: get().covers });
    const touch = () => set({ touches: get().touches + 1, opening: null });

    return {
      touch,
      /** Returns a check that the rider has not touched the map, or opened a sheet, since now. */
      watchForTouch:
        (before = get().touches) =>
        () =>
          get().touches === before,
      jumpTo: ({ lat, lng }) => command(framing({ lat, lng }, []), false),
      zoomTo: (camera) => command(camera, true),
      openAt: ({ lat, lng }) => {
        set({ mapCentre: { lat, lng } });
        command(framing({ lat, lng }, []), false);
        set({ opening: { lat, lng } });
      },
      widenFor: (leads) => {
        const { opening, camera } = get();
        const next = opening && framing(opening, leads);
        if (next && (next.zoom < camera.zoom || !isCentredOn(next, camera.centre))) {
          command({ ...next, zoom: Math.min(next.zoom, camera.zoom) }, false);
        }
      },
      /** Brings places clear of a sheet. `zoomIn` first goes to walking scale from further out. */
      reveal: (places, sheetHeight, zoomIn) => {
        const { view, covers } = get();
        const zoom = Math.max(view.zoom, zoomIn ? framing(view.centre, []).zoom : 0);
        const next = cameraToShow(places, { ...view, zoom }, { ...covers, bottom: sheetHeight });
        if (next || zoom !== view.zoom) command(next ?? { ...view, zoom }, true);
      },
      settle: (view) => {
        const { camera, touches } = get();
        const untouched = touches === camera.sent.touches;
        if (isCentredOn(view, camera.centre)) set({ view, mapCentre: camera.sent.mapCentre });
        // Just after a command, an untouched map can only be reporting an earlier move.
        else if (!untouched || performance.now() - camera.sent.at > OWN_MOVE_MS) {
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
    };
  });
