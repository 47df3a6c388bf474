export default {
  "sales": {
    "emptyTitle": "まだ売上がありません",
    "emptyBody": "レジで会計すると、ここに表示されます。",
    "circle": "表示するサークル",
    "helping": "「{{name}}」のお手伝いで会計した分です。あなたの売上・CSV・収支には含まれません。",
    "unit": "集計の単位",
    "units": {
      "day": "日別",
      "month": "月別"
    },
    "patterns": {
      "day": "M/D",
      "month": "YY/M",
      "monthLong": "YYYY年M月"
    },
    "earlier": "前の期間",
    "later": "次の期間",
    "unsent": "未送信",
    "sent": "送信済み",
    "voided": "取消済み",
    "void": "{{time}}の会計（{{total}}）を取り消す",
    "export": "CSVを書き出す",
    "exporting": "CSVを作成しています…",
    "csv": {
      "date": "日付",
      "time": "時刻（日本時間）",
      "saleId": "会計ID",
      "event": "イベント",
      "method": "支払方法",
      "taxMode": "税区分",
      "item": "品名",
      "unitPrice": "単価",
      "qty": "数量",
      "amount": "金額",
      "consignment": "委託",
      "taxRate": "税率（%）",
      "tax": "消費税",
      "subtotal": "小計",
      "total": "合計",
      "consigned": "うち委託分",
      "received": "お預かり",
      "change": "お釣り",
      "memo": "メモ",
      "included": "税込",
      "excluded": "税抜",
      "yes": "はい",
      "no": "いいえ"
    }
  }
};
