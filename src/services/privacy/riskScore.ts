import type { Severity } from '../../types/common';
import { sumBy } from '../../utils/collections';
import type { PermissionGroupName } from './permissionGroups';

export const MAX_RISK_SCORE = 100;
const MIN_RISK_SCORES = { medium: 30, high: 60 };

const GROUP_WEIGHTS: Partial<Record<PermissionGroupName, number>> = {
  location: 20,
  microphone: 20,
  camera: 15,
  contacts: 15,
  sms: 20,
  accessibility: 30,
  deviceAdmin: 30,
};

export function getGroupWeight(groupName: PermissionGroupName): number {
  return GROUP_WEIGHTS[groupName] ?? 0;
}

export function computeRiskScore(groupNames: PermissionGroupName[]): number {
  return Math.min(sumBy(groupNames, getGroupWeight), MAX_RISK_SCORE);
}

export function getRiskLevel(riskScore: number): Severity {
  if (riskScore >= MIN_RISK_SCORES.high) return 'high';
  return riskScore >= MIN_RISK_SCORES.medium ? 'medium' : 'low';
}
