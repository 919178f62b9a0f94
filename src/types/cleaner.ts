export interface CleanerDeviceDependencies {}
