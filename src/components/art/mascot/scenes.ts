import { ChatScene, ReviewsScene, RewardsScene, SignUpScene } from './communityScenes';
import { ErrorScene, OfflineScene, SuccessScene } from './statusScenes';
import {
  CellarScene,
  DinnerScene,
  FavoritesScene,
  JournalScene,
  ListsScene,
  QuizScene,
  ScansScene,
  SearchScene,
} from './wineScenes';

/** The area that scenes draw in. The ground is at y = 0. */
export const SCENE_BOUNDS = { x: -100, y: -160, width: 200, height: 172 };

export const SCENES = {
  cellar: CellarScene,
  journal: JournalScene,
  favorites: FavoritesScene,
  search: SearchScene,
  scans: ScansScene,
  lists: ListsScene,
  quiz: QuizScene,
  dinner: DinnerScene,
  chat: ChatScene,
  reviews: ReviewsScene,
  rewards: RewardsScene,
  signUp: SignUpScene,
  offline: OfflineScene,
  error: ErrorScene,
  success: SuccessScene,
};
export type SceneName = keyof typeof SCENES;
