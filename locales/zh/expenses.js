export default {
  "expenses": {
    "year": "{{year}}年",
    "earlier": "上一年",
    "later": "下一年",
    "summary": "年度收支",
    "sales": "销售额",
    "ofSales": {
      "cash": "其中现金",
      "cashless": "其中电子支付",
      "consigned": "其中寄售",
      "tax": "其中消费税"
    },
    "spent": "支出",
    "balance": "结余",
    "export": "导出 CSV",
    "add": "添加支出",
    "edit": "编辑支出",
    "delete": "删除{{category}}（{{amount}}）",
    "deleteTitle": "要删除这笔支出吗？",
    "emptyTitle": "这一年没有支出",
    "emptyBody": "添加印刷费或摊位费后，会从销售额中扣除。",
    "amount": "金额（日元）",
    "category": "类别",
    "date": "日期",
    "note": "备注（选填）",
    "categories": {
      "printing": "印刷费",
      "boothFee": "摊位费",
      "travel": "差旅费",
      "shipping": "运费",
      "supplies": "物料用品",
      "payout": "寄售结算",
      "other": "其他"
    },
    "csv": {
      "section": "分类",
      "date": "日期",
      "entry": "项目",
      "amount": "金额",
      "note": "备注",
      "summary": "年度收支",
      "byCategory": "按类别",
      "expense": "支出明细"
    }
  }
};
