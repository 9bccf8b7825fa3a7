/** Images that any layer may name in `icon-image`. `tools/draw-map-icons.ts` draws them, 60 px square. */
export const MAP_ICONS: Record<string, number> = {
  nature: require('@/assets/map/nature.png'),
  beach: require('@/assets/map/beach.png'),
  trail: require('@/assets/map/trail.png'),
  museum: require('@/assets/map/museum.png'),
  market: require('@/assets/map/market.png'),
  park: require('@/assets/map/park.png'),
  toilet: require('@/assets/map/toilet.png'),
  parking: require('@/assets/map/parking.png'),
  lift: require('@/assets/map/lift.png'),
  rest: require('@/assets/map/rest.png'),
  info: require('@/assets/map/info.png'),
  charger: require('@/assets/map/charger.png'),
  accessible: require('@/assets/map/accessible.png'),
  warning: require('@/assets/map/warning.png'),
};
