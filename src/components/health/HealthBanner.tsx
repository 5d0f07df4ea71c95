export function HealthBanner(): null {
  return null;
}
