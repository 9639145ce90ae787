import { PAYMENT_METHODS, type PaymentMethod } from '@wayside/core';

export const PAYMENT_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  app: 'Payment app',
  honor_box: 'Honor box',
};

/** Returns "Cash, honor box". */
export function describePayment(payment: PaymentMethod[]): string {
  if (payment.length === 0) {
    return 'Payment methods not listed';
  }
  return PAYMENT_METHODS.filter((method) => payment.includes(method))
    .map((method) => PAYMENT_LABELS[method])
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}
