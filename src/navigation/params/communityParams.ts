export type CommunityRouteParams = {
  ReviewForm: { wineId: string };
  Rewards: undefined;
  TokenHistory: undefined;
  PalateReport: undefined;
  TastingFlights: undefined;
  Moderation: undefined;
  SuspendedMembers: undefined;
  ModerationLog: undefined;
  PerkCodes: { perkId: string };
  /** Without `perkId`, the form creates a partner perk. */
  PerkForm: { perkId?: string };
  Settings: undefined;
  PublicName: undefined;
  BlockedAuthors: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};
