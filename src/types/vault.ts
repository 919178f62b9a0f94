export interface VaultDeviceDependencies {}
