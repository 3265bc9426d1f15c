type Name = string | RegExp;

/** What the tour needs from Playwright or from React Native Testing Library. */
export interface Visitor {
  /** Presses the last control of that name, which is the one on top. */
  tap(name: Name, role?: string): Promise<void>;
  hold(name: Name): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Waits for the text, and inspects the screen that shows it. */
  look(stop: string, text: Name): Promise<void>;
}
