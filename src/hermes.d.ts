/** Hermes has these, but React Native's types leave them out. */
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;
