// An in-memory ledger that shares no code with the server. It stores no balance: each one is summed
// from the model's records when it is read. An operation returns whether the rules accept it.

export interface ModelOrder {
  id: string;
  invoiceId: string;
  customerId: string;
  total: number;
  discount: number;
  refunded: number;
  isCancelled: boolean;
}

export interface ModelPayment {
  id: string;
  customerId: string;
  amount: number;
  refunded: number;
  isVoided: boolean;
}

interface ModelAllocation {
  order: ModelOrder;
  payment: ModelPayment;
  amount: number;
}

interface ModelWriteOff {
  id: string;
  order: ModelOrder;
  amount: number;
}

function sumNumbers(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

function sumAmounts(records: { amount: number }[]) {
  return sumNumbers(records.map((record) => record.amount));
}

export class LedgerModel {
  orders: ModelOrder[] = [];
  payments: ModelPayment[] = [];
  /** Newest first. */
  allocations: ModelAllocation[] = [];
  writeOffs: ModelWriteOff[] = [];

  listAllocations(record: ModelOrder | ModelPayment) {
    return this.allocations.filter(
      ({ order, payment, amount }) => amount > 0 && (order === record || payment === record),
    );
  }

  getApplied(record: ModelOrder | ModelPayment) {
    return sumAmounts(this.listAllocations(record));
  }

  getCredited(order: ModelOrder) {
    return (
      order.refunded + sumAmounts(this.writeOffs.filter((writeOff) => writeOff.order === order))
    );
  }

  getAmountDue(order: ModelOrder) {
    return order.isCancelled ? 0 : order.total - this.getCredited(order) - this.getApplied(order);
  }

  getUnapplied(payment: ModelPayment) {
    return payment.isVoided ? 0 : payment.amount - payment.refunded - this.getApplied(payment);
  }

  getTotals() {
    const orders = this.orders.filter((order) => !order.isCancelled);
    return {
      grossSales: sumNumbers(orders.map((order) => order.total + order.discount)),
      totalSales: sumNumbers(orders.map((order) => order.total - this.getCredited(order))),
      paid: sumAmounts(this.allocations),
      outstanding: sumNumbers(orders.map((order) => this.getAmountDue(order))),
      unapplied: sumNumbers(this.payments.map((payment) => this.getUnapplied(payment))),
    };
  }

  allocatePayment(payment: ModelPayment, order: ModelOrder, amount: number) {
    const limit = Math.min(this.getUnapplied(payment), this.getAmountDue(order));
    if (payment.customerId !== order.customerId || amount > limit) return false;
    this.allocations.unshift({ payment, order, amount });
    return true;
  }

  voidPayment(payment: ModelPayment) {
    if (payment.refunded > 0) return false;
    for (const allocation of this.listAllocations(payment)) allocation.amount = 0;
    payment.isVoided = true;
    return true;
  }

  refundPayment(payment: ModelPayment, amount: number) {
    if (amount > this.getUnapplied(payment)) return false;
    payment.refunded += amount;
    return true;
  }

  refundOrder(order: ModelOrder, amount: number) {
    if (amount > this.getApplied(order)) return false;
    let remainder = amount;
    for (const allocation of this.listAllocations(order)) {
      const share = Math.min(remainder, allocation.amount);
      allocation.amount -= share;
      allocation.payment.refunded += share;
      remainder -= share;
    }
    order.refunded += amount;
    return true;
  }

  addWriteOff(writeOff: ModelWriteOff) {
    if (writeOff.amount > this.getAmountDue(writeOff.order)) return false;
    this.writeOffs.push(writeOff);
    return true;
  }

  reverseWriteOff(writeOff: ModelWriteOff) {
    if (writeOff.amount > 0 && writeOff.order.isCancelled) return false;
    writeOff.amount = 0;
    return true;
  }

  cancelOrder(order: ModelOrder) {
    for (const allocation of this.listAllocations(order)) allocation.amount = 0;
    order.isCancelled = true;
    return true;
  }
}
