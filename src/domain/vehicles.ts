import type { Vehicle } from './models';
import { normalizeWidth } from './text';

const SEPARATOR_PATTERN = /[\s\-‐‑–—―−ー・.]/g;

function toSearchKey(text: string): string {
  return normalizeWidth(text).replace(SEPARATOR_PATTERN, '').toLowerCase();
}

export function matchesPlateNumber(
  searchText: string,
  plateNumber: string,
): boolean {
  return toSearchKey(plateNumber).includes(toSearchKey(searchText));
}

export function findVehicle(
  vehicles: Vehicle[],
  vehicleId?: string | null,
): Vehicle | undefined {
  return vehicles.find(vehicle => vehicle.id === vehicleId);
}
