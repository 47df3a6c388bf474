export default {
  "sales": {
    "emptyTitle": "No sales yet",
    "emptyBody": "Sales appear here once you complete them in Register.",
    "circle": "Circle to show",
    "helping": "You rang these up for {{name}}. They are not in your own totals, CSV or tax summary.",
    "unit": "Total by",
    "units": {
      "day": "Daily",
      "month": "Monthly"
    },
    "patterns": {
      "day": "MMM D",
      "month": "MMM YY",
      "monthLong": "MMM YYYY"
    },
    "earlier": "Earlier",
    "later": "Later",
    "unsent": "Unsent",
    "sent": "Sent",
    "voided": "Voided",
    "void": "Void the {{total}} sale of {{time}}",
    "export": "Export CSV",
    "exporting": "Writing the CSV…",
    "csv": {
      "date": "Date",
      "time": "Time (Japan)",
      "saleId": "Sale ID",
      "event": "Event",
      "method": "Payment",
      "taxMode": "Tax mode",
      "item": "Item",
      "unitPrice": "Unit price",
      "qty": "Quantity",
      "amount": "Amount",
      "consignment": "Consignment",
      "taxRate": "Tax rate (%)",
      "tax": "Tax",
      "subtotal": "Subtotal",
      "total": "Total",
      "consigned": "Consigned part",
      "received": "Received",
      "change": "Change",
      "memo": "Memo",
      "included": "Included",
      "excluded": "Excluded",
      "yes": "Yes",
      "no": "No"
    }
  }
};
