export default {
  "backup": {
    "exportTitle": "备份",
    "exportBody": "将商品、图片、销售、预约、支出和设置保存为一个文件。",
    "private": "请勿将此文件交给他人。其中包含销售记录，以及转移预约页面和点数所用的密钥。",
    "export": "导出备份",
    "exporting": "正在生成备份…",
    "restoreTitle": "恢复",
    "restoreBody": "用文件内容替换本设备的全部数据。会先检查文件并请你确认。",
    "restore": "从文件恢复",
    "checking": "正在检查文件…",
    "restoring": "正在恢复…",
    "restored": "备份已恢复。",
    "unchanged": "当前数据没有改动。",
    "confirm": {
      "title": "要替换全部数据吗？",
      "file": "{{name}}（保存于 {{date}}）",
      "counts": "商品 {{items}} 件，销售 {{sales}} 笔",
      "safety": "当前数据会作为“恢复前副本”留在本设备上。未结账的购物车会被清除。",
      "unsent": "有 {{unsent}} 笔销售尚未发送。不在此文件中的将不再发送，请先联网发送。",
      "helping": "你将退出正在协助的共享会话。",
      "action": "替换"
    },
    "copies": {
      "title": "恢复前副本",
      "before": "{{date}} 恢复之前",
      "restore": "还原",
      "save": "将 {{date}} 的副本保存为文件"
    },
    "move": {
      "title": "更换手机",
      "body": "恢复另一台手机的备份后，可将预约页面和点数转移到本机。需要联网。",
      "action": "转移到本机",
      "confirmTitle": "要将预约页面和点数转移到本机吗？",
      "confirmBody": "原手机将无法再使用预约页面、摊员共享和点数。",
      "done": "已转移到本机"
    }
  },
  "errors": {
    "backupForeign": "这不是本应用的备份文件。请选择导出的 .json 文件（UTF-8）。",
    "backupNewer": "此文件由更新版本的应用生成，请先更新应用。",
    "backupTooLarge": "备份超过了 {{max}} MB 的上限。",
    "backupTruncated": "文件不完整，请重新复制或下载。",
    "backupMalformed": "文件已损坏，或未以 UTF-8 保存。",
    "backupIncomplete": "文件中的“{{section}}”缺失或无效。",
    "backupValue": "“{{section}}”第 {{number}} 条记录的“{{field}}”无效。",
    "backupSums": "第 {{number}} 笔销售的金额或日期不符。",
    "backupDuplicate": "“{{section}}”第 {{number}} 条记录重复。",
    "backupReference": "“{{section}}”第 {{number}} 条记录的“{{field}}”指向文件中不存在的数据。"
  }
};
