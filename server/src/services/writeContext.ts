export interface WriteContext {
  userId: string;
  /** When the user made the change: the server's time minus `Queue-Delay-Seconds`. */
  effectiveAt: Date;
}
