/** The source of the current time for business rules. Also the injection token. */
export abstract class Clock {
  abstract getNow(): Date;
}

export class SystemClock implements Clock {
  getNow(): Date {
    return new Date();
  }
}
