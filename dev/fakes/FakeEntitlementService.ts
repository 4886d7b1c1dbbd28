// SKELETON
export class FakeEntitlementService {
  constructor(_ports: object) {}
}
