export interface SpeedTestRemoteDependencies {}
