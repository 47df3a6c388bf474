export default {
  backup: {
    exportTitle: "バックアップ",
    exportBody: "頒布物、画像、売上、取り置き、経費、設定を1つのファイルに保存します。",
    private:
      "このファイルは他人に渡さないでください。売上と、取り置きページやクレジットを引き継ぐための鍵が入っています。",
    export: "バックアップを書き出す",
    exporting: "バックアップを作成しています…",
    restoreTitle: "復元",
    restoreBody: "この端末のデータを、すべてファイルの内容に置き換えます。先にファイルを検査し、確認を求めます。",
    restore: "ファイルから復元",
    checking: "ファイルを検査しています…",
    restoring: "復元しています…",
    restored: "復元しました。",
    unchanged: "現在のデータは変更されていません。",
    confirm: {
      title: "すべてのデータを置き換えますか？",
      file: "{{name}}（{{date}}に保存）",
      counts: "頒布物 {{items}}件・会計 {{sales}}件",
      safety: "現在のデータは「復元前の控え」としてこの端末に残ります。会計途中のカートは消えます。",
      unsent:
        "未送信の会計が{{unsent}}件あります。このファイルにないものは送信されなくなります。先に通信できる場所で送信してください。",
      helping: "お手伝い中の共有セッションから退出します。",
      action: "置き換える",
    },
    copies: {
      title: "復元前の控え",
      before: "{{date}}の復元の直前",
      restore: "戻す",
      save: "{{date}}の控えをファイルに保存",
    },
    move: {
      title: "機種変更",
      body: "別の端末のバックアップを復元したあと、取り置きページとクレジットをこの端末に移せます。通信が必要です。",
      action: "この端末に移す",
      confirmTitle: "取り置きページとクレジットをこの端末に移しますか？",
      confirmBody: "元の端末では、取り置きページ、売り子との共有、クレジットが使えなくなります。",
      done: "この端末に移しました",
    },
  },
  errors: {
    backupForeign:
      "このアプリのバックアップファイルではありません。書き出した .json ファイル（UTF-8）を選んでください。",
    backupNewer: "新しいバージョンのアプリで作られたファイルです。アプリを更新してください。",
    backupTooLarge: "バックアップが上限の{{max}} MBを超えています。",
    backupTruncated: "ファイルが途中で切れています。もう一度コピーまたはダウンロードしてください。",
    backupMalformed: "ファイルが壊れているか、UTF-8以外で保存されています。",
    backupIncomplete: "ファイルの「{{section}}」がないか、正しくありません。",
    backupValue: "「{{section}}」の{{number}}件目の「{{field}}」が正しくありません。",
    backupSums: "{{number}}件目の会計の金額または日付が合いません。",
    backupDuplicate: "「{{section}}」の{{number}}件目が重複しています。",
    backupReference: "「{{section}}」の{{number}}件目の「{{field}}」が指すデータがファイルにありません。",
  },
};
