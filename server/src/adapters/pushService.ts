export interface PushPayload {
  title: string;
  body: string;
  standId: string;
  updateId: string;
}

export interface PushService {
  register(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
