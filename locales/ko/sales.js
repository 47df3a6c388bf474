export default {
  "sales": {
    "emptyTitle": "아직 판매 내역이 없습니다",
    "emptyBody": "계산대에서 결제를 마치면 여기에 표시됩니다.",
    "circle": "표시할 서클",
    "helping": "‘{{name}}’ 부스를 도우며 계산한 내역입니다. 내 합계, CSV, 수지 요약에는 포함되지 않습니다.",
    "unit": "집계 단위",
    "units": {
      "day": "일별",
      "month": "월별"
    },
    "patterns": {
      "day": "M/D",
      "month": "YY.M",
      "monthLong": "YYYY년 M월"
    },
    "earlier": "이전 기간",
    "later": "다음 기간",
    "unsent": "미전송",
    "sent": "전송됨",
    "voided": "취소됨",
    "void": "{{time}} 판매({{total}}) 취소",
    "export": "CSV 내보내기",
    "exporting": "CSV를 만드는 중…",
    "csv": {
      "date": "날짜",
      "time": "시각(일본)",
      "saleId": "판매 ID",
      "event": "행사",
      "method": "결제 수단",
      "taxMode": "세금 방식",
      "item": "상품",
      "unitPrice": "단가",
      "qty": "수량",
      "amount": "금액",
      "consignment": "위탁",
      "taxRate": "세율(%)",
      "tax": "소비세",
      "subtotal": "소계",
      "total": "합계",
      "consigned": "위탁분",
      "received": "받은 금액",
      "change": "거스름돈",
      "memo": "메모",
      "included": "세금 포함",
      "excluded": "세금 별도",
      "yes": "예",
      "no": "아니요"
    }
  }
};
