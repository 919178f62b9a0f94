export interface PrivacyDeviceDependencies {}
