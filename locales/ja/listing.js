export default {
  listing: {
    toggle: "サークルを掲載する",
    offHint: "オンにすると、下の内容が姉妹アプリの検索に表示されます。",
    onHint: "掲載中です。オフにするとサーバーから削除されます。",
    space: "スペース番号",
    description: "サークル紹介",
    images: "お品書き画像",
    imagesHint: "{{max}}枚まで。位置情報は取り除かれます。",
    addImage: "画像を追加",
    removeImage: "{{n}}枚目の画像を外す",
    update: "掲載内容を更新",
    consentTitle: "姉妹アプリに掲載しますか？",
    consentBody:
      "サークル名、イベント名と日付、スペース番号、紹介文、選んだ画像がサーバーに保存され、姉妹アプリで誰でも見られるようになります。在庫や売上は送りません。オフにすればいつでも削除できます。",
    agree: "同意して掲載",
    published: "掲載しました",
    withdrawn: "掲載を削除しました",
  },
};
