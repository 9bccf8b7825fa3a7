export { SlidingPanel } from './sliding-panel';
export { SwipeAway } from './swipe-away';
