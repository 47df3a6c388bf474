export default {
  "checklist": {
    "progress": "{{total}}件中{{done}}件 準備済み",
    "label": "持ち物を追加",
    "add": "追加",
    "delete": "「{{label}}」を削除",
    "deleteTitle": "「{{label}}」を削除しますか？",
    "reset": "チェックをすべて外す",
    "emptyTitle": "リストは空です",
    "emptyBody": "当日の持ち物を下の欄から追加しましょう。",
    "starter": {
      "ticket": "サークルチケット",
      "stock": "頒布物と見本誌",
      "change": "釣り銭（100円玉・500円玉・千円札）",
      "cashBox": "コインケースとトレー",
      "menu": "お品書きと値札",
      "cloth": "敷き布",
      "poster": "ポスターとスタンド",
      "tools": "テープ・カッター・ペン",
      "battery": "モバイルバッテリーとケーブル",
      "food": "飲み物と軽食",
      "bags": "ごみ袋",
      "labels": "返送用の宅配伝票"
    }
  }
};
