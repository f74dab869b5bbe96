import type { Services } from './types';

let registeredServices: Services | undefined;

export function setServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('setServices has not been called');
  return registeredServices;
}
