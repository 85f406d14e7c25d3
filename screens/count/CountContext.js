import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import { useStop } from '../../stores/surveyHooks.js';

/** `{survey, protocol, stopRef, route, routes, speciesList, view}` of the stop on screen. */
export const CountContext = createContext(null);

export const useCount = () => useContext(CountContext);

/** Screen state of one stop. It is a store, so that a change re-renders only the parts that select it. */
export const createViewStore = () =>
  createStore(() => ({
    detection: 'heard',
    isFlyover: false,
    /** Null selects the most recent observation. */
    selectedObservationId: null,
    /** Shown in the last-entry bar instead of the selected observation, but never moved by a map tap. */
    pressedPinId: null,
    /** `count`, `detection` or `distanceBand` while its choices are open above the last-entry bar. */
    quickField: null,
    isSearching: false,
    isPlacingStop: false,
  }));

export const useViewState = (selector) => useStore(useCount().view, selector);

export const useCurrentStop = (selector) => useStop(useCount().stopRef, selector);

export const findObservation = ({ observations }, id) =>
  observations.find((observation) => observation.id === id) ?? observations.at(-1);

export const selectActiveId = (state) => state.pressedPinId ?? state.selectedObservationId;

/** Returns the observation that the last-entry bar edits. */
export function useActiveObservation() {
  const activeId = useViewState(selectActiveId);
  return useCurrentStop((stop) => findObservation(stop, activeId));
}
