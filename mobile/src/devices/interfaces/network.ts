export interface Network {
  /** Reports whether the server at apiUrl is reachable. Returns a function that unsubscribes. */
  subscribe(apiUrl: string, onChange: (isOnline: boolean) => void): () => void;
}
