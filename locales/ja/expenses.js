export default {
  "expenses": {
    "year": "{{year}}年",
    "earlier": "前の年",
    "later": "次の年",
    "summary": "年間の収支",
    "sales": "売上",
    "ofSales": {
      "cash": "うち現金",
      "cashless": "うちキャッシュレス",
      "consigned": "うち委託分",
      "tax": "うち消費税"
    },
    "spent": "経費",
    "balance": "収支",
    "export": "CSVを書き出す",
    "add": "経費を追加",
    "edit": "経費を編集",
    "delete": "{{category}}（{{amount}}）を削除",
    "deleteTitle": "この経費を削除しますか？",
    "emptyTitle": "この年の経費はありません",
    "emptyBody": "印刷代や参加費を追加すると、売上から差し引かれます。",
    "amount": "金額（円）",
    "category": "科目",
    "date": "日付",
    "note": "メモ（任意）",
    "categories": {
      "printing": "印刷費",
      "boothFee": "参加費",
      "travel": "旅費・交通費",
      "shipping": "送料",
      "supplies": "備品・消耗品",
      "payout": "委託の精算",
      "other": "その他"
    },
    "csv": {
      "section": "区分",
      "date": "日付",
      "entry": "項目",
      "amount": "金額",
      "note": "メモ",
      "summary": "年間の収支",
      "byCategory": "科目別の経費",
      "expense": "経費の明細"
    }
  }
};
