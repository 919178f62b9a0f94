export interface InsightsDeviceDependencies {}
