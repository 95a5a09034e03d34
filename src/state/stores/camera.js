import { Dimensions } from 'react-native';
import { SEOUL_CITY_HALL } from '../../domain/korea';
import { WALKING_ZOOM, isCentredOn } from '../../domain/map/openingView';
import { defineStore } from './defineStore';

// How long a map may go on reporting the moves before the last one that it was sent.
const OWN_MOVE_MS = 1000;

const initial = ({ width, height }) => ({
  // What the map shows.
  view: { centre: SEOUL_CITY_HALL, zoom: WALKING_ZOOM, width, height },
  // The app's last command to the map, with when it was sent and the `touches` at that time.
  move: { id: 0 },
  // Where the rider has put the map. The app's own shifts and zooms leave it alone.
  mapCentre: SEOUL_CITY_HALL,
  // The heights of the controls above and below the map.
  covers: { top: 0, bottom: 0 },
  // Whether the view keeps the nearest rides in sight as they change. A touch ends that.
  framing: false,
  // Counts the rider's touches, so that a delayed move can tell that they have taken the map.
  touches: 0,
});

/** Where the map looks. */
export const createCamera = () =>
  defineStore(initial(Dimensions.get('window')), (set, get) => {
    // A commanded view is true at once, since a native map may never report that it arrived.
    const commanded = ({ centre, zoom }, animate) => {
      const { view, move, touches } = get();
      return {
        view: { ...view, centre, zoom },
        move: { id: move.id + 1, centre, zoom, animate, sentAt: performance.now(), touches },
      };
    };

    const isReportingEarlierMove = () => {
      const { move, touches } = get();
      return touches === move.touches && performance.now() - move.sentAt <= OWN_MOVE_MS;
    };

    return {
      jumpTo: (camera) => set(commanded(camera, false)),
      glideTo: (camera) => set(commanded(camera, true)),
      /** Goes to a new search at walking scale, and frames its nearest rides. */
      openAt: ({ lat, lng }) => {
        const centre = { lat, lng };
        set({
          ...commanded({ centre, zoom: WALKING_ZOOM }, false),
          mapCentre: centre,
          framing: true,
        });
      },
      resumeFraming: () => set({ framing: true }),
      touch: () => set({ touches: get().touches + 1, framing: false }),
      /** Takes the map's report of where it has come to rest. */
      settle: (view) => {
        if (isCentredOn(view, get().view.centre)) set({ view });
        else if (!isReportingEarlierMove()) set({ view, mapCentre: view.centre, framing: false });
      },
      /** Makes the middle of the view the map centre, for a search there. */
      adoptView: () => set({ mapCentre: get().view.centre, framing: false }),
      cover: (edge, height) => set({ covers: { ...get().covers, [edge]: height } }),
    };
  });
