export default {
  "expenses": {
    "year": "{{year}}",
    "earlier": "Previous year",
    "later": "Next year",
    "summary": "Tax summary",
    "sales": "Sales",
    "ofSales": {
      "cash": "Of which cash",
      "cashless": "Of which cashless",
      "consigned": "Of which consigned",
      "tax": "Of which consumption tax"
    },
    "spent": "Expenses",
    "balance": "Balance",
    "export": "Export CSV",
    "add": "Add expense",
    "edit": "Edit expense",
    "delete": "Delete {{category}}, {{amount}}",
    "deleteTitle": "Delete this expense?",
    "emptyTitle": "No expenses this year",
    "emptyBody": "Add printing costs or booth fees to take them off your sales.",
    "amount": "Amount (yen)",
    "category": "Category",
    "date": "Date",
    "note": "Note (optional)",
    "categories": {
      "printing": "Printing",
      "boothFee": "Booth fee",
      "travel": "Travel",
      "shipping": "Shipping",
      "supplies": "Supplies",
      "payout": "Consignment payout",
      "other": "Other"
    },
    "csv": {
      "section": "Section",
      "date": "Date",
      "entry": "Entry",
      "amount": "Amount",
      "note": "Note",
      "summary": "Summary",
      "byCategory": "By category",
      "expense": "Expense"
    }
  }
};
