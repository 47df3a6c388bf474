export default {
  "expenses": {
    "year": "{{year}}년",
    "earlier": "이전 연도",
    "later": "다음 연도",
    "summary": "연간 수지",
    "sales": "매출",
    "ofSales": {
      "cash": "그중 현금",
      "cashless": "그중 비현금",
      "consigned": "그중 위탁분",
      "tax": "그중 소비세"
    },
    "spent": "경비",
    "balance": "수지",
    "export": "CSV 내보내기",
    "add": "경비 추가",
    "edit": "경비 수정",
    "delete": "{{category}}({{amount}}) 삭제",
    "deleteTitle": "이 경비를 삭제할까요?",
    "emptyTitle": "이 해의 경비가 없습니다",
    "emptyBody": "인쇄비나 참가비를 추가하면 매출에서 차감됩니다.",
    "amount": "금액(엔)",
    "category": "항목",
    "date": "날짜",
    "note": "메모(선택)",
    "categories": {
      "printing": "인쇄비",
      "boothFee": "참가비",
      "travel": "교통·숙박비",
      "shipping": "배송비",
      "supplies": "비품·소모품",
      "payout": "위탁 정산",
      "other": "기타"
    },
    "csv": {
      "section": "구분",
      "date": "날짜",
      "entry": "항목",
      "amount": "금액",
      "note": "메모",
      "summary": "연간 수지",
      "byCategory": "항목별 경비",
      "expense": "경비 내역"
    }
  }
};
