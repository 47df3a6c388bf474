export default {
  tips: {
    change: {
      title: "Get your change the day before",
      body: "Most early buyers pay with a ¥1,000 note. For a ¥500 book, start with twenty ¥500 coins and ten ¥1,000 notes. Prices in steps of ¥100 or ¥500 need fewer kinds of coin and keep the queue moving. Record what you bring as the opening float.",
    },
    display: {
      title: "Make the table readable from the aisle",
      body: "People walking past look for a few seconds. Stand the new release upright, and print your space number and prices large enough to read from two metres. Put one copy marked “Sample” at the front, so that nobody has to ask.",
    },
    queue: {
      title: "Put the note away last",
      body: "Say the total aloud, and leave the buyer’s note on the tray until you have handed over the change. That settles any doubt about what was paid. For cashless, see the payment on your own device first. If a queue blocks your neighbours, ask the event staff for help.",
    },
    signal: {
      title: "Expect no signal in the hall",
      body: "A crowded hall can show full bars and carry nothing. Before you leave home, open Reservations to refresh the list, and have your helpers join the sharing session. The register works offline, and unsent sales go out when the connection returns.",
    },
    consignment: {
      title: "Count consigned copies together",
      body: "When you take a friend’s books, agree on the count, the price and how you will settle. Mark the item as consigned, and its part of your sales is shown separately. Record what you pay back as a “Consignment payout” expense, so that it leaves your balance.",
    },
    closing: {
      title: "Close the books the same day",
      body: "Count the cash and the copies left before you pack up, and compare them with the app. Enter travel and shipping while you remember them, and keep the receipts. Then export a backup and store it off the phone. Whether you must file a return depends on your situation, so ask the tax office.",
    },
  },
};
