export interface Connection {
  type: 'wifi' | 'cellular' | 'other' | 'none';
  isMetered: boolean;
}

export interface Connectivity {
  getConnection(): Promise<Connection>;
}
