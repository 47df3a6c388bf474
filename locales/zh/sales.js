export default {
  "sales": {
    "emptyTitle": "还没有销售记录",
    "emptyBody": "在收银台完成结账后，记录会显示在这里。",
    "circle": "要显示的社团",
    "helping": "这些是为“{{name}}”代收的销售，不计入你的合计、CSV 和收支汇总。",
    "unit": "汇总方式",
    "units": {
      "day": "按日",
      "month": "按月"
    },
    "patterns": {
      "day": "M/D",
      "month": "YY/M",
      "monthLong": "YYYY年M月"
    },
    "earlier": "更早",
    "later": "更近",
    "unsent": "未发送",
    "sent": "已发送",
    "voided": "已作废",
    "void": "作废 {{time}} 的销售（{{total}}）",
    "export": "导出 CSV",
    "exporting": "正在生成 CSV…",
    "csv": {
      "date": "日期",
      "time": "时间（日本）",
      "saleId": "销售编号",
      "event": "活动",
      "method": "支付方式",
      "taxMode": "计税方式",
      "item": "商品",
      "unitPrice": "单价",
      "qty": "数量",
      "amount": "金额",
      "consignment": "寄售",
      "taxRate": "税率（%）",
      "tax": "消费税",
      "subtotal": "小计",
      "total": "合计",
      "consigned": "其中寄售",
      "received": "实收",
      "change": "找零",
      "memo": "备注",
      "included": "含税",
      "excluded": "不含税",
      "yes": "是",
      "no": "否"
    }
  }
};
