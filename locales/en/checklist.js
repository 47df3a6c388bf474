export default {
  "checklist": {
    "progress": "{{done}} of {{total}} packed",
    "label": "Add something to bring",
    "add": "Add",
    "delete": "Delete {{label}}",
    "deleteTitle": "Delete “{{label}}”?",
    "reset": "Reset ticks",
    "emptyTitle": "The list is empty",
    "emptyBody": "Use the box below to add what you need on the day.",
    "starter": {
      "ticket": "Circle ticket",
      "stock": "Stock and sample copies",
      "change": "Change (¥100, ¥500 and ¥1,000)",
      "cashBox": "Coin case and tray",
      "menu": "Menu and price tags",
      "cloth": "Tablecloth",
      "poster": "Poster and stand",
      "tools": "Tape, box cutter and pens",
      "battery": "Power bank and cable",
      "food": "Drinks and snacks",
      "bags": "Rubbish bags",
      "labels": "Shipping labels for the way home"
    }
  }
};
