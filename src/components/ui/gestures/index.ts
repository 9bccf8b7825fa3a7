export { SlidingPanel, SwipeAway } from './animated';
