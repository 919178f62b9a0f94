export type Unsubscribe = () => void;

export type Severity = 'low' | 'medium' | 'high';
