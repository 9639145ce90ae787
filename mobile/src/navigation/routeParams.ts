import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Bounds, Category, ContentType, Coordinates } from '@wayside/core';
import type { ReasonRequest } from '../lib/moderation';
import type { StandReference } from '../offline/writes';

export type TabParams = {
  Explore: undefined;
  Plan: undefined;
  Following: undefined;
  Profile: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  StandDetail: { standId: string };
  PhotoViewer: { standId: string; photoId: string };
  /** `mapBounds` is where the map opens when the user's position is unknown. */
  AddStand: { mapBounds: Bounds };
  AddPhoto: { stand: StandReference };
  CheckIn: { stand: StandReference & { categories: Category[] } };
  Report: { stand: StandReference & Coordinates; targetType: ContentType; targetId: string };
  Claim: { stand: StandReference };

  Favorites: undefined;
  FollowedStands: undefined;
  PastPlans: undefined;

  SignIn: undefined;
  EditName: undefined;
  MySubmissions: undefined;
  MyReports: undefined;
  UnsentChanges: undefined;
  BlockedPeople: undefined;
  About: undefined;
  DeleteAccount: undefined;

  OwnerDashboard: undefined;
  EditStand: { standId: string };
  /** Without `itemId`, the screen adds an item. */
  EditGoodsItem: { standId: string; itemId?: string };
  PostUpdate: { stand: StandReference };

  ModeratorQueue: undefined;
  ModerateStand: { standId: string };
  ModerationReason: ReasonRequest;
  MergeStand: { stand: StandReference & Coordinates };
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

// React Navigation's documented way to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
