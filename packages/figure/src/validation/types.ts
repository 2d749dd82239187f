export type Violation = {
  rule: string;
  /** The limb, body part or pose field that breaks the rule. */
  subject: string;
  value: number;
  limit: number;
  seconds: number;
};

/** Records a violation of `rule` when `value` exceeds `limit`. */
export type Check = (rule: string, subject: string, value: number, limit: number) => void;
